/** A key that one person's devices will not make twice. It is no secret. */
export const uniqueKey = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
