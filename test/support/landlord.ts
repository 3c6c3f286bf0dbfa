import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { flush } from './launch';

async function press(role, name, scope) {
  fireEvent.press(scope.getByRole(role, { name }));
  await flush();
}

export const tap = (name, scope = screen) => press('button', name, scope);

export const tabBar = () => screen.UNSAFE_queryAllByProps({ role: 'tablist' }).at(-1);

export const openTab = (name) => tap(name, within(tabBar()));

/** Taps a chip, or an option in an open picker. */
export const choose = (name, scope = screen) => press('radio', name, scope);

export async function select(label, option) {
  await tap(label);
  await choose(option);
}

/** Types into fields, by their labels. */
export async function fill(fields, scope = screen) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(scope.getByLabelText(label), text);
  }
  await flush();
}

export async function pickDate(label, day) {
  await tap(label);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(`${day}T12:00`));
  await tap('Done');
}

/** The rows under a section's heading. */
export const section = (name) =>
  within(screen.getAllByLabelText(name).find((element) => element.props.role === 'region'));
