import { z } from 'zod';

export const sessionSchema = z.object({
  token: z.string().min(1),
  account: z.object({ id: z.string(), email: z.string() }),
});

export type Session = z.infer<typeof sessionSchema>;
export type Account = Session['account'];
