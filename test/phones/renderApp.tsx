import { execFileSync } from 'node:child_process';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { App } from '../../App';
import type { Device } from '../../services/device/Device';
import { root } from './run';

const phoneCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input=global.css'],
  {
    cwd: root,
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** The whole app, styled as on a phone: by NativeWind's runtime, not by a browser. */
export function renderApp(device: Device) {
  setupAllComponents();
  registerCSS(phoneCss, { inlineRem: 16 });
  render(<App device={device} />);
}

/** Strings outside a Text. A browser shows them, and a phone doesn't. */
function bareStrings(nodes = [screen.toJSON()].flat()): string[] {
  return nodes.flatMap(node => {
    if (typeof node === 'string') return node;
    return node.type === 'Text' ? [] : bareStrings(node.children ?? []);
  });
}

export const heading = (name: string) => screen.findByRole('heading', { name });

export async function tap(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1));
  expect(bareStrings()).toEqual([]);
}

export async function fill(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export const openModal = () =>
  screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);

/** Taps a choice in a sheet. iOS then reports that the sheet has left. */
export async function choose(name: string) {
  const { onDismiss } = openModal().props;
  await tap(name);
  if (Platform.OS === 'ios') await act(async () => onDismiss());
}
