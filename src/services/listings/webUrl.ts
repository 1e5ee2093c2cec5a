import { z } from 'zod';

const webUrlSchema = z.url({ protocol: /^https?$/ });

/** Whether `url` is http or https. Any other scheme could start another app or read local files. */
export function isWebUrl(url: string): boolean {
  return webUrlSchema.safeParse(url).success;
}

/** "bartoncreek.example" for a `url` that passes `isWebUrl`. */
export function formatHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
