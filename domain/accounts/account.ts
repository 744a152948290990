import { z } from "zod";
import { idSchema, nameSchema } from "../schemas";
import { UNIT_SYSTEMS } from "../units/units";

export const MIN_PASSWORD_LENGTH = 8;

export const accountSchema = z.object({ userId: idSchema, email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const profileSchema = z.object({
  id: idSchema,
  displayName: nameSchema,
  units: z.enum(UNIT_SYSTEMS),
});
export type Profile = z.infer<typeof profileSchema>;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email("Enter an e-mail address, like name@example.org."));

export const resetFormSchema = z.object({ email: emailSchema });

export const passwordFormSchema = z.object({
  password: z.string().min(1, "Enter your password."),
});

export const signInFormSchema = resetFormSchema.extend(
  passwordFormSchema.shape,
);
export type Credentials = z.infer<typeof signInFormSchema>;

export const signUpFormSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: z
    .string()
    .min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
});
export type SignUpForm = z.infer<typeof signUpFormSchema>;
