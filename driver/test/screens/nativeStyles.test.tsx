/** @jest-environment ./test/support/screenEnvironment.mjs */
// The browser preview applies classes as CSS. These tests apply them with NativeWind's phone runtime.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { beforeEach, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Button } from '../../src/components/Button';
import { PALETTES } from '../../src/constants/tokens';
import { ThemeScope } from '../../src/context/ThemeContext';
import { openTab, pressButton, pressDigits, renderApp, server } from '../support/renderApp';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
  {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

/** Visits every tab and takes a trip through a wrong code, its start and its finish. */
async function visitMainScreens() {
  const { login, driver } = await server.createOnDutyDriver();
  const trip = await server.createTrip({ driverId: driver.id });
  await server.createExpense({ driverId: driver.id });
  await renderApp({ login });
  for (const tabName of ['Trips', 'Talk', 'Bills', 'Profile', 'Home']) await openTab(tabName);
  for (const buttonName of ['Break', 'Resume', 'Next trip', 'Start trip']) await pressButton(buttonName);
  await pressDigits(`1111${trip.startCode}`);
  await pressButton('Finish trip');
  await pressDigits(trip.finishCode);
  await screen.findByText('Trip completed');
}

it('resolves a color class from the nearest ThemeScope', () => {
  render(
    <ThemeScope scheme="light">
      <View testID="outer" className="bg-error-tint" />
      <ThemeScope scheme="dark">
        <View testID="inner" className="bg-error-tint" />
      </ThemeScope>
    </ThemeScope>,
  );

  expect(screen.getByTestId('outer')).toHaveStyle({ backgroundColor: PALETTES.light.errorTint });
  expect(screen.getByTestId('inner')).toHaveStyle({ backgroundColor: PALETTES.dark.errorTint });
});

it('recolors mounted views when the scheme changes', () => {
  const view = <View testID="view" className="bg-surface" />;
  render(<ThemeScope scheme="light">{view}</ThemeScope>);

  screen.rerender(<ThemeScope scheme="dark">{view}</ThemeScope>);

  expect(screen.getByTestId('view')).toHaveStyle({ backgroundColor: PALETTES.dark.surface });
});

it('dims a pressed button and keeps its other styles', () => {
  render(
    <ThemeScope scheme="light">
      <Button label="Start duty" onPress={jest.fn()} />
    </ThemeScope>,
  );

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button')).toHaveStyle({
    opacity: expect.closeTo(0.7),
    minHeight: 58,
    borderRadius: 20,
    backgroundColor: PALETTES.light.primary,
  });
});

it("applies the gutter to a virtualized list's content", async () => {
  await renderApp(await server.createOffDutyDriver());

  await openTab('Trips');

  const [scrollView] = screen.UNSAFE_getByType(FlatList).findAllByType(ScrollView);
  expect(StyleSheet.flatten(scrollView?.props.contentContainerStyle)).toMatchObject({
    paddingLeft: 20,
    rowGap: 12,
  });
});

it('uses no class that is unsupported on phones or that remounts its view', async () => {
  // NativeWind reports a remount with console.log.
  const log = jest.spyOn(console, 'log');

  await visitMainScreens();

  expect([...getWarnings()]).toEqual([]);
  expect(log).not.toHaveBeenCalled();
});
