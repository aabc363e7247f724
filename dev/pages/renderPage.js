const STYLES = `
  body { max-width: 40rem; margin: auto; padding: 1.25rem; background: #f1f4fd; color: #101a3d;
         font: 16px/1.5 system-ui, sans-serif; }
  article { margin: 0.75rem 0; padding: 1rem; border-radius: 20px; background: white; }
  strong { display: block; font-size: 28px; letter-spacing: 0.1em; user-select: all; }
  a { color: #2747c7; }
  button, input[type="email"] { min-height: 44px; padding: 0 1rem; border-radius: 16px; font: inherit; }
  button { margin-top: 0.25rem; border: 0; background: #e3e9fd; color: #2747c7; font-weight: 700; }
  input[type="email"] { border: 1px solid #d9dff2; }
`;

/** Wraps `bodyHtml` in a page. The caller escapes both arguments. */
export function renderPage(titleHtml, bodyHtml) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${titleHtml}</title>
<style>${STYLES}</style>
</head>
<body><main><h1>${titleHtml}</h1>${bodyHtml}</main></body>
</html>`;
}

/** For a page with forms: the API's policies block plain HTTP posts, redirects and popups. */
export function relaxSecurityHeaders(_request, response, next) {
  response.removeHeader("Content-Security-Policy");
  response.removeHeader("Cross-Origin-Opener-Policy");
  next();
}
