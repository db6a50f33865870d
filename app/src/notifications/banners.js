import { create } from 'zustand';

const BANNERS_SHOWN = 3;

// Requests that await an answer queue up and keep their places, so that no other Approve slides under the owner's
// finger. They leave one place for other news, of which the latest comes first.
const NONE = { requests: [], news: [] };
const useStore = create(() => NONE);

export const clearBanners = () => useStore.setState(NONE);

const shownOf = (requests) => requests.slice(0, BANNERS_SHOWN - 1);

export const addBanner = (notice) =>
  useStore.setState((before) => {
    const { requests, news } =
      notice.decision === 'pending'
        ? { ...before, requests: [...before.requests, notice] }
        : { ...before, news: [notice, ...before.news] };
    return { requests, news: news.slice(0, BANNERS_SHOWN - shownOf(requests).length) };
  });

export function dismissBanner(id) {
  const others = (notices) => notices.filter((notice) => notice.id !== id);
  useStore.setState(({ requests, news }) => ({ requests: others(requests), news: others(news) }));
}

/** The notices on screen, and how many requests are `queued` behind them. */
export function useBanners() {
  const { requests, news } = useStore();
  return { shown: [...shownOf(requests), ...news], queued: requests.length - shownOf(requests).length };
}
