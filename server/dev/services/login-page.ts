import escapeHtml from "escape-html";

interface LoginForm {
    email: string;
    hasError: boolean;
    password: string;
}

export function renderLoginPage({ email, hasError, password }: LoginForm): string {
    return renderPage(
        "Sign in",
        `<p>Use your work account to continue to Kontor.</p>
<form method="post">
    <label>E-mail address
        <input name="email" type="email" autocomplete="username" value="${escapeHtml(email)}" required>
    </label>
    <label>Password
        <input name="password" type="password" autocomplete="current-password" autofocus required>
    </label>
    ${hasError ? '<p role="alert">The password is incorrect.</p>' : ""}
    <button>Sign in</button>
    <button name="cancel" formnovalidate>Cancel</button>
</form>
<footer>This is the development identity provider. Every address signs in with <code>${escapeHtml(password)}</code>.</footer>`,
    );
}

export function renderErrorPage(description: string): string {
    return renderPage(
        "Sign-in failed",
        `<p>Close this window and try again.</p><p role="alert">${escapeHtml(description)}</p>`,
    );
}

function renderPage(title: string, content: string): string {
    return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Example ID</title>
<style>
    * { box-sizing: border-box; margin: 0; font: inherit; }
    body { display: grid; place-items: center; min-height: 100vh; padding: 16px; background: #eef2f7; color: #14213d; font: 16px/1.4 system-ui, sans-serif; }
    main { display: grid; gap: 8px; width: 100%; max-width: 400px; padding: 28px 24px; border-radius: 14px; background: #fff; box-shadow: 0 8px 30px #14213d1a; }
    header { display: flex; align-items: center; gap: 8px; margin-bottom: 12px; color: #1d4ed8; font-weight: 700; }
    h1 { font-size: 26px; font-weight: 700; }
    p, footer { color: #52607a; }
    form { display: grid; gap: 14px; margin-top: 12px; }
    label { display: grid; gap: 6px; font-size: 14px; font-weight: 600; }
    input, button { width: 100%; min-height: 46px; padding: 0 12px; border: 1px solid #8793a8; border-radius: 8px; font-size: 16px; font-weight: 400; }
    :focus-visible { outline: 2px solid #1d4ed8; outline-offset: 1px; }
    button { border: 0; background: #1d4ed8; color: #fff; font-weight: 600; cursor: pointer; }
    button[name] { margin-top: -8px; background: none; color: #1d4ed8; }
    [role="alert"] { padding: 10px 12px; border-radius: 8px; background: #fdecec; color: #a61b1b; font-size: 14px; }
    footer { padding-top: 14px; border-top: 1px solid #e2e8f0; font-size: 13px; }
    code { font-family: ui-monospace, monospace; white-space: nowrap; user-select: all; }
</style>
<main>
    <header>
        <svg width="26" height="26" viewBox="0 0 24 24" aria-hidden="true"><path fill="currentColor" d="M12 1 3 5v6c0 5.5 3.8 10.7 9 12 5.2-1.3 9-6.5 9-12V5z"/><path fill="none" stroke="#fff" stroke-width="2" d="m8 12 3 3 5-6"/></svg>
        Example ID
    </header>
    <h1>${title}</h1>
    ${content}
</main>
</html>`;
}
