import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** Provides the result of createStores. */
export const StoresContext = createContext(null);

export const useServices = () => use(StoresContext).services;
export const useCommands = () => use(StoresContext).commands;

export const useConfigStore = (selector) => useStore(use(StoresContext).config, selector);
export const useDeviceStore = (selector) => useStore(use(StoresContext).device, selector);
export const useFeedbackStore = (selector) => useStore(use(StoresContext).feedback, selector);
export const usePackageStore = (selector) => useStore(use(StoresContext).packages, selector);
export const useTestPadStore = (selector) => useStore(use(StoresContext).testPad, selector);

export const useConfig = () => useConfigStore((state) => state.config);
export const useStatus = () => useDeviceStore((state) => state.status);
export const useMissingPackages = () => usePackageStore((state) => state.missingPackages);
