export function SignatureWarning() {
  return null;
}
