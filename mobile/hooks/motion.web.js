// Known at once, because a modal whose fade is switched off half-way never finishes opening.
export const useIsMotionReduced = () => window.matchMedia("(prefers-reduced-motion: reduce)").matches;
