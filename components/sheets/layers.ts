import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DOUBLE_TAP_MS } from '../controls/TapShield';

/** Closes a layer, with its answer. Closing it any other way answers `undefined`. */
export type Close<T = never> = (answer?: T) => void;

export interface Layer {
  readonly key: number;
  readonly kind: 'sheet' | 'screen';
  readonly title: string;
  readonly content: ReactNode;
  readonly close: Close;
  /** Answered. It stays for a moment, to slide away and to catch a second tap. */
  readonly isLeaving: boolean;
}

export interface LayerProps {
  layer: Layer;
  isTop: boolean;
}

let layers: readonly Layer[] = [];
let lastKey = 0;
let notify: (() => void) | undefined;

function setLayers(next: readonly Layer[]): void {
  layers = next;
  notify?.();
}

export function currentLayers(): readonly Layer[] {
  return layers;
}

/** For the one host. Layers do not outlive it. */
export function watchLayers(listener: () => void): () => void {
  notify = listener;
  return () => {
    notify = undefined;
    layers = [];
  };
}

function show<T>(
  kind: Layer['kind'],
  title: string,
  render: (close: Close<T>) => ReactNode,
): Promise<T | undefined> {
  // A double tap asks once.
  if (layers.some((layer) => layer.title === title && !layer.isLeaving)) return Promise.resolve(undefined);

  return new Promise((resolve) => {
    const key = ++lastKey;
    const remove = (): void => setLayers(layers.filter((layer) => layer.key !== key));
    const close: Close<T> = (answer) => {
      if (!layers.some((layer) => layer.key === key && !layer.isLeaving)) return;
      Keyboard.dismiss();
      resolve(answer);

      setLayers(layers.map((layer) => (layer.key === key ? { ...layer, isLeaving: true } : layer)));
      setTimeout(remove, DOUBLE_TAP_MS);
    };
    Keyboard.dismiss();
    setLayers([
      ...layers,
      { key, kind, title, content: render(close), close: () => close(), isLeaving: false },
    ]);
  });
}

export function showSheet<T = never>(
  title: string,
  render: (close: Close<T>) => ReactNode,
): Promise<T | undefined> {
  return show('sheet', title, render);
}

/** Covers the whole window, as the camera does. */
export function showScreen<T = never>(
  title: string,
  render: (close: Close<T>) => ReactNode,
): Promise<T | undefined> {
  return show('screen', title, render);
}
