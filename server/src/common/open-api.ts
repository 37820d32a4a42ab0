import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc, createZodDto } from 'nestjs-zod';
import { errorBodySchema } from '../../../shared/schemas/common';

class ErrorDto extends createZodDto(errorBodySchema) {}

export function serveOpenApi(app: INestApplication) {
  const outline = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Ladlebook')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or failure',
      type: ErrorDto,
    })
    .build();
  const document = () =>
    cleanupOpenApiDoc(SwaggerModule.createDocument(app, outline));
  SwaggerModule.setup('openapi', app, document, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
