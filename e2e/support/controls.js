function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function tapButton(page, name) {
  return getButton(page, name).click();
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

module.exports = { getButton, getField, tapButton };
