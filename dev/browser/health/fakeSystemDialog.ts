/** Shows what a system settings screen would ask. Resolves to the key of the selected option. */
export function showFakeSystemDialog<Value extends string>(
  question: string,
  options: Record<Value, string>,
): Promise<Value> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'System settings';
  dialog.style.cssText = 'display:grid;gap:8px;border-radius:16px;font:14px/1.4 system-ui';
  dialog.oncancel = event => event.preventDefault();
  dialog.append(question);
  document.body.append(dialog);
  return new Promise(resolve => {
    for (const [value, label] of Object.entries<string>(options)) {
      const button = dialog.appendChild(document.createElement('button'));
      button.textContent = label;
      button.onclick = () => {
        dialog.remove();
        resolve(value as Value);
      };
    }
    dialog.showModal();
  });
}
