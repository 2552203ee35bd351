import { businessNumberSchema } from '@home-care-crm/core/accounts/schemas';
import type { NumberChoices } from '@home-care-crm/core/lines/numberChoices';
import { readLineStates } from '../channels/lines/lineStates';
import { getBusiness } from '../platform/database/owned';
import { badInput } from '../platform/errors';
import { route } from '../platform/http/route';
import type { Subject } from '../platform/subject';
import { connectGivenNumber, takePracticeNumber } from './connectNumber';
import { listGivenNumbers } from './givenNumbers';
import { clearPracticeData, hasPracticeData } from './practiceData';

const ONE_OR_THE_OTHER = {
  en: 'Give either a number or `practice: true`.',
  es: 'Indica un número o `practice: true`, no ambos.',
};

export const numbersSubject: Subject = {
  routes: [
    route({
      method: 'POST',
      url: '/business/number',
      access: 'admin',
      summary: 'Take a practice number, or connect one that the operator gave this business',
      status: 200,
      body: businessNumberSchema,
      handle({ write, body: { practice = false, number } }) {
        if (practice === Boolean(number)) throw badInput({ number: ONE_OR_THE_OTHER });
        return write(tx => (number ? connectGivenNumber(tx, number) : takePracticeNumber(tx)));
      },
    }),
    route({
      method: 'GET',
      url: '/business/numbers',
      access: 'admin',
      summary: 'The numbers that this business was given',
      handle: async (call): Promise<NumberChoices> => ({
        given: await listGivenNumbers(call),
        hasPracticeData: await hasPracticeData(call),
      }),
    }),
    route({
      method: 'GET',
      url: '/business/lines',
      access: 'staff',
      summary: 'Whether the text and voice lines are up',
      handle: async call => readLineStates(call.ctx, await getBusiness(call)),
    }),
    route({
      method: 'DELETE',
      url: '/business/practice-data',
      access: 'admin',
      summary: 'Delete what was made on the practice line',
      handle: ({ ctx, businessId }) => clearPracticeData(ctx, businessId),
    }),
  ],
};
