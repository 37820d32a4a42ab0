import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  changePasswordSchema,
  deletionAnswerSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
} from '../../../../shared/schemas/auth';

const refreshSchema = z.object({
  refreshToken: z.string('Refresh token required'),
});

export class SignUpDto extends createZodDto(signUpSchema) {}
export class SignInDto extends createZodDto(signInSchema) {}
export class RefreshDto extends createZodDto(refreshSchema) {}
export class SignOutDto extends createZodDto(
  refreshSchema.partial().default({}),
) {}
export class ChangePasswordDto extends createZodDto(changePasswordSchema) {}
export class ForgotPasswordDto extends createZodDto(forgotPasswordSchema) {}
export class ResetPasswordDto extends createZodDto(resetPasswordSchema) {}
export class SignedInDto extends createZodDto(signedInSchema) {}
export class DeletionQuestionDto extends createZodDto(
  signedInSchema.pick({ deletionMark: true }),
) {}
export class DeletionAnswerDto extends createZodDto(deletionAnswerSchema) {}
