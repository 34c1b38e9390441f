export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const see = (page, text) => shown(page, text).first().waitFor();
export const tap = (page, name, role = 'button') => page.getByRole(role, { name }).first().click();
