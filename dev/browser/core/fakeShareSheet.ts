/** Shows what the system share sheet would receive. */
export function showFakeShareSheet(title: string, text: string): void {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Share sheet';
  dialog.style.cssText = 'border-radius:16px;font:14px/1.4 system-ui;white-space:pre-wrap';
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close share sheet';
  closeButton.onclick = () => dialog.close();
  dialog.onclose = () => dialog.remove();
  dialog.append(`Share: ${title}\n\n${text}\n\n`, closeButton);
  document.body.append(dialog);
  dialog.showModal();
}
