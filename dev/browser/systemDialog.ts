function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  text: string,
  style: string,
) {
  const element = document.createElement(tag);
  element.textContent = text;
  element.style.cssText = style;
  return element;
}

/** Stands in for a screen of the phone's operating system. Escape resolves to `null`. */
export function showSystemDialog<Choice extends string>(
  title: string,
  lines: string[],
  choices: Choice[],
): Promise<Choice | null> {
  const dialog = createElement('dialog', '', 'width:260px;font:18px system-ui;border-radius:12px');
  dialog.ariaLabel = title;
  dialog.append(
    createElement('small', 'On a phone, the system shows this.', ''),
    createElement('h2', title, 'margin:8px 0'),
    ...lines.map((line) => createElement('p', line, 'white-space:pre-wrap')),
  );
  for (const choice of choices) {
    const button = createElement(
      'button',
      choice,
      'width:100%;min-height:56px;margin-top:8px;font:inherit',
    );
    button.onclick = () => dialog.close(choice);
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices.find((choice) => choice === dialog.returnValue) ?? null);
    };
  });
}
