import { lightColors } from '@salon/ui/theme/colors';
import type { DialogOptions } from '../../src/dependencies';

export function showBrowserDialog<Value extends string>({
  title,
  message,
  actions,
  cancelLabel,
}: DialogOptions<Value>): Promise<Value | null> {
  const dialog = createElement(
    'dialog',
    'width: 270px; padding: 0; border: 0; border-radius: 14px; font: 14px system-ui; text-align: center',
  );
  dialog.append(createElement('h2', 'margin: 18px 16px; font-size: 17px', title));
  if (message) dialog.append(createElement('p', 'margin: -10px 16px 18px; white-space: pre-line', message));

  return new Promise((resolve) => {
    for (const { value, label, isDestructive } of [
      ...actions,
      { value: null, label: cancelLabel, isDestructive: false },
    ]) {
      const button = createElement(
        'button',
        'width: 100%; padding: 12px; border: 0; border-top: 1px solid #ddd; background: none; font-size: 17px',
        label,
      );
      button.style.color = isDestructive ? lightColors.danger : lightColors.primary;
      button.onclick = () => {
        resolve(value);
        dialog.close();
      };
      dialog.append(button);
    }
    dialog.onclose = () => {
      resolve(null);
      dialog.remove();
    };
    document.body.append(dialog);
    dialog.showModal();
  });
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.textContent = text;
  return element;
}
