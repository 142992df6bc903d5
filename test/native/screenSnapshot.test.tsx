import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useEffect, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { useScreenSnapshot } from '../../src/hooks/useScreenSnapshot';

function renderHiddenScreen(store) {
  const focusStore = createStore(() => false);
  const navigation = {
    isFocused: focusStore.getState,
    addListener: (_type, listener) => focusStore.subscribe(listener),
  };
  const { result } = renderHook(() => useScreenSnapshot(store.subscribe, store.getState), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  return { result, focusScreen: () => focusStore.setState(true) };
}

test('an urgent update commits before a change that preceded it', () => {
  const countStore = createStore(() => 0);
  const messageStore = createStore(() => '');
  const commits = [];
  renderHook(() => {
    const count = useScreenSnapshot(countStore.subscribe, countStore.getState);
    useEffect(() => void commits.push(count), [count]);
  });
  renderHook(() => {
    const message = useStore(messageStore);
    useEffect(() => void commits.push(message), [message]);
  });

  act(() => {
    countStore.setState(1);
    messageStore.setState('Logged');
  });

  expect(commits).toEqual([0, '', 'Logged', 1]);
});

test('a change between the render and the subscription is not missed', () => {
  const store = createStore(() => 0);

  const { result } = renderHook(() => {
    useLayoutEffect(() => store.setState(1), []);
    return useScreenSnapshot(store.subscribe, store.getState);
  });

  expect(result.current).toBe(1);
});

test('a hidden screen ignores a change', () => {
  const store = createStore(() => 0);
  const { result } = renderHiddenScreen(store);

  act(() => store.setState(1));

  expect(result.current).toBe(0);
});

test('a hidden screen catches up when it is focused', () => {
  const store = createStore(() => 0);
  const { result, focusScreen } = renderHiddenScreen(store);
  act(() => store.setState(1));

  act(focusScreen);

  expect(result.current).toBe(1);
});
