import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last enabled match, which is the one in the topmost sheet or alert. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false, busy: false });
  fireEvent.press(controls[controls.length - 1]);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function chooseTypedModel(modelText: string) {
  await pressControl(/Choose model/);
  await fillField('Brand or model', modelText);
  await pressControl(new RegExp(`Use “${modelText}”`));
}

export async function createSeller(fullName: string, phone = '') {
  await pressControl(/Choose seller/);
  await pressControl(/New customer/);
  await fillField('Full name', fullName);
  await fillField('Phone', phone);
  await pressControl('Save customer');
  await screen.findByLabelText('Remove seller');
}
