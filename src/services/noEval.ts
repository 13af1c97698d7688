import { Platform } from 'react-native';
import { z } from 'zod';

// The backend's CSP forbids eval. zod would try it, and to report where, the browser would parse
// the whole bundle again. This must run before any schema is made.
z.config({ jitless: Platform.OS === 'web' });
