import { createContext, useContext, useEffect, useId } from 'react';
import { create } from 'zustand';

/** What must stay within reach over everything else, such as banners. */
export const TopLayerContent = createContext(null);

const useLayers = create(() => ({ ids: [] }));

/** A modal covers the whole app, so each has one of these. The one that was mounted last draws the content. */
export function TopLayer() {
  const [id, content] = [useId(), useContext(TopLayerContent)];
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.at(-1) === id) && content;
}
