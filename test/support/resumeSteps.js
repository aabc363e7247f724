/** Picks a file on the upload screen. */
export async function chooseFile(page, { name, buffer }) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (a|another) file$/ }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}
