import { cancelRequest } from './cancelRequest';
import { submitRequest } from './submitRequest';
import { updateRequest } from './updateRequest';

export const requestCallables = { cancelRequest, submitRequest, updateRequest };
