// Test files share a process, which loads the libraries once. Each gets the project's modules anew.
import { vi } from 'vitest';

vi.resetModules();
