import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Button } from '../../src/components/Button';
import { LiveRegion } from '../../src/components/LiveRegion';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/components/useDoubleTapGuard';

describe('a Button with a double tap guard', () => {
  const onPress = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers();
    render(<Button label="Resume" hasDoubleTapGuard onPress={onPress} />);
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('ignores a press just after it appears', () => {
    act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS - 1));

    fireEvent.press(screen.getByRole('button'));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('accepts a press after the timeout', () => {
    act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));

    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('LiveRegion', () => {
  it('announces each new message once, on iOS only', () => {
    render(<LiveRegion announcement="4 tries left" />);

    screen.rerender(<LiveRegion announcement="4 tries left" />);
    screen.rerender(<LiveRegion announcement="3 tries left" />);

    const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
    expect(announcements).toEqual(Platform.OS === 'ios' ? ['4 tries left', '3 tries left'] : []);
  });
});
