import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { parseDocument } from '@domain/documents';
import { type Question, questionSchema } from '@domain/questions';

import { createNotFoundError } from '../shared/errors';

export function getQuestionRef(db: Firestore, questionId: string) {
  return db.collection('questions').doc(questionId);
}

export function requireQuestion(snapshot: DocumentSnapshot): Question {
  if (!snapshot.exists) throw createNotFoundError(snapshot.ref.path);
  return parseDocument(questionSchema, snapshot);
}
