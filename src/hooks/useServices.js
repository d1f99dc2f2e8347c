import { useStore } from 'react-redux';

/** The data layer behind the store. */
export const useServices = () => useStore().services;
