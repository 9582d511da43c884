export function useFileActions() {
  return { cameraAction: null, reportActions: [] };
}
