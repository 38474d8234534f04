import { createContext } from 'react';

/** The `size` of buttons that do not set one. A child's screens provide 'large'. */
export const ControlSizeContext = createContext('medium');
