import {
  Body,
  Controller,
  Get,
  Post,
  Query,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { IdParam } from '../common/id-param.decorator';
import { RateLimit } from '../common/rate-limit/rate-limit.decorator';
import { OwnTransactions } from '../database/own-transactions.decorator';
import { Fetcher } from '../fetcher/fetcher';
import { PhotoLinkDto, PhotoQueryDto, StoredPhotoDto } from './dto/media.dto';
import { MediaService } from './media.service';
import {
  noPhotoSent,
  PhotoUploadInterceptor,
} from './photo-upload.interceptor';

const BINARY = { type: 'string', format: 'binary' };

@Controller('media')
@OwnTransactions()
export class MediaController {
  constructor(
    private readonly media: MediaService,
    private readonly fetcher: Fetcher,
  ) {}

  @Post()
  @RateLimit({ limit: 2000, minutes: 60 })
  @UseInterceptors(new PhotoUploadInterceptor())
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { properties: { file: BINARY }, required: ['file'] } })
  @ZodResponse({ status: 201, type: StoredPhotoDto })
  upload(
    @CurrentUserId() userId: string,
    @UploadedFile() file?: Express.Multer.File,
  ) {
    if (!file) throw noPhotoSent();
    return this.media.store(userId, file.buffer);
  }

  @Post('from-url')
  @RateLimit({ limit: 300, minutes: 60 })
  @ZodResponse({ status: 201, type: StoredPhotoDto })
  async download(
    @CurrentUserId() userId: string,
    @Body() { url }: PhotoLinkDto,
  ) {
    const { bytes } = await this.fetcher.fetch(url, { kind: 'image' });
    return this.media.store(userId, bytes);
  }

  @Get(':id')
  @ApiOkResponse({ content: { 'image/jpeg': { schema: BINARY } } })
  async get(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Query() { size }: PhotoQueryDto,
  ) {
    const bytes = await this.media.read(userId, id, size);
    return new StreamableFile(bytes, { type: 'image/jpeg' });
  }
}
