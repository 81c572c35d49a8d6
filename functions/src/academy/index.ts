import type { ServerFeature } from '../core/handlers';
import { createAcademyHandler, renameAcademyHandler, replaceInviteCodeHandler } from './academies';
import { leaveAcademyHandler, removeMemberHandler } from './departure';
import { deleteGroupHandler, saveGroupHandler } from './groups';
import { transferAcademyHandler } from './handover';
import { answerCoachRequestHandler, joinAcademyHandler } from './joining';
import { createLinkCodeHandler } from './linkCodes';
import {
  acceptParentLinkHandler,
  endParentLinkHandler,
  requestParentLinkHandler,
} from './parentLinks';
import { userUpdated } from './userChanges';

export const academyFeature: ServerFeature = {
  handlers: [
    createAcademyHandler,
    renameAcademyHandler,
    replaceInviteCodeHandler,
    joinAcademyHandler,
    answerCoachRequestHandler,
    removeMemberHandler,
    leaveAcademyHandler,
    transferAcademyHandler,
    saveGroupHandler,
    deleteGroupHandler,
    createLinkCodeHandler,
    requestParentLinkHandler,
    acceptParentLinkHandler,
    endParentLinkHandler,
  ],
  triggers: { userUpdated },
};
