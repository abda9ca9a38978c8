import { setNonce } from 'get-nonce';
import { z } from 'zod';

// The content security policy forbids eval, which zod would try as it builds its first schema.
z.config({ jitless: true });

// It also refuses a style element without the page's nonce. Mantine and its scroll lock add some.
setNonce(document.querySelector<HTMLElement>('meta[property="csp-nonce"]')?.nonce ?? '');
