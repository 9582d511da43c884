// Browsers keep a cookie for at most 400 days. The server ends an idle session earlier.
const MAX_AGE_SECONDS = 400 * 24 * 60 * 60;
const FLASH_COOKIE = 'wrenchbook_flash';
const FLASH_MAX_AGE_SECONDS = 60;

/** `Lax` keeps the user signed in when following a link from an email. */
export function getCookieOptions({ publicUrl }) {
  const secure = publicUrl.startsWith('https:');
  return { path: '/portal', httpOnly: true, sameSite: 'lax', secure, maxAge: MAX_AGE_SECONDS };
}

/** Redirects after a form submission. The next page shows the message `portal:flash.<flashKey>` once. */
export function redirectWithFlash(reply, path, flashKey) {
  return reply.setCookie(FLASH_COOKIE, flashKey, { maxAge: FLASH_MAX_AGE_SECONDS }).redirect(path, 303);
}

export function consumeFlashKey(request, reply) {
  const flashKey = request.cookies[FLASH_COOKIE];
  if (flashKey) reply.clearCookie(FLASH_COOKIE);
  return flashKey;
}
