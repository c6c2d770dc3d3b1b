import { act, renderHook } from '@testing-library/react-native';

import { DomainError } from '@domain/errors';

import { useSubscription } from './useSubscription';
import type { Observer } from '../firebase';

function renderSubscription() {
  const subscribe = jest.fn((_observer: Observer<true>) => () => undefined);
  const { result } = renderHook(() => useSubscription(subscribe));
  return { result, observer: subscribe.mock.calls[0]![0] };
}

describe('useSubscription', () => {
  it('does not render for a value that it already has', () => {
    const { result, observer } = renderSubscription();
    act(() => observer.next(true));
    const expectedResult = result.current;

    act(() => observer.next(true));

    expect(result.current).toBe(expectedResult);
  });

  it('clears an error when the same value arrives again', () => {
    const { result, observer } = renderSubscription();
    act(() => observer.next(true));
    act(() => observer.error(new DomainError('offline', 'The device is offline')));

    act(() => observer.next(true));

    expect(result.current).toMatchObject({ data: true, error: undefined });
  });
});
