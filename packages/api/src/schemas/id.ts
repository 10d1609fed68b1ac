import { type } from 'arktype';

export const idSchema = type('string.uuid').pipe((id) => id.toLowerCase());

export const idParamsSchema = type({ id: idSchema });
