export async function requestCode(page, email) {
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("button", { name: "Send my code" }).click();
}

export function enterCode(page, code) {
  return page.getByLabel("6-digit code").fill(code);
}

export function waitForTab(page, name) {
  return page.getByRole("tab", { name, selected: true }).waitFor();
}

/** Signs in as a user does, starting from the sign-in screen. */
export async function signInByCode(page, backend, email) {
  await requestCode(page, email);
  await page.getByRole("heading", { name: "Check your e-mail" }).waitFor();
  await enterCode(page, backend.readSignInCode(email));
  await waitForTab(page, "Home");
}
