import { createZodDto } from 'nestjs-zod';
import { importReportSchema } from '../../../../shared/schemas/transfer';

export class ImportReportDto extends createZodDto(importReportSchema) {}
