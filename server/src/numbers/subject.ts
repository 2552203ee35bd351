import { businessNumberSchema } from '@home-care-crm/core/accounts/schemas';
import { PRACTICE_NUMBER } from '@home-care-crm/core/practice/schemas';
import { editBusiness } from '../accounts/records';
import { notFound } from '../platform/errors';
import { route } from '../platform/http/route';
import type { Subject } from '../platform/subject';

export const numbersSubject: Subject = {
  routes: [
    route({
      method: 'POST',
      url: '/business/number',
      access: 'admin',
      summary: 'Take a practice number',
      status: 200,
      body: businessNumberSchema,
      handle({ write, body }) {
        if (!body.practice) throw notFound();
        return write(tx => editBusiness(tx, { businessNumber: PRACTICE_NUMBER, line: 'practice' }));
      },
    }),
  ],
};
