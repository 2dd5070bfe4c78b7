import { create } from "zustand";

/** Online until the socket fails to connect or the device loses its network, so a start shows no banner. */
export const useConnection = create(() => ({ isOnline: true }));

export const useIsOnline = () => useConnection((connection) => connection.isOnline);
