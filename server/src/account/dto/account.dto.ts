import { createZodDto } from 'nestjs-zod';
import {
  profileSchema,
  profileUpdateSchema,
} from '../../../../shared/schemas/profile';

export class ProfileUpdateDto extends createZodDto(profileUpdateSchema) {}

export class ProfileDto extends createZodDto(profileSchema) {}
