export const WHATSAPP_HOST = 'wa.me';

/** `phone` includes its country code. */
export function buildWhatsappUrl(phone: string): string {
  return `https://${WHATSAPP_HOST}/${phone.replace(/\D/g, '')}`;
}
