export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function fillField(page, name, text) {
  return getField(page, name).fill(text);
}

/** Ignores the screens below the current one, which stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
