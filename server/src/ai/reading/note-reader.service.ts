import { Injectable } from '@nestjs/common';
import { UNREADABLE_NOTE } from '../../../../shared/schemas/ai';
import type { CapturedDraft } from '../../../../shared/schemas/recipe';
import { ApiError } from '../../common/api-error';
import { mediaUrl } from '../../media/media-url';
import { MediaService } from '../../media/media.service';
import { type ModelCall, ModelService } from '../model/model.service';
import { fitPicture } from './fit-picture';
import { scanQuestion } from './scan.question';

@Injectable()
export class NoteReader {
  constructor(
    private readonly model: ModelService,
    private readonly media: MediaService,
  ) {}

  async read(mediaId: string, call: ModelCall): Promise<CapturedDraft> {
    const photo = await this.media.read(call.userId, mediaId);
    const room = this.model.roomLeft(scanQuestion());
    const question = scanQuestion(await fitPicture(photo, room));
    const draft = await this.model.ask(question, call);
    if (!draft?.ingredients.length && !draft?.steps.length) {
      throw new ApiError(422, 'note_unreadable', UNREADABLE_NOTE);
    }
    return { ...draft, sourceImageUrl: mediaUrl(mediaId) };
  }
}
