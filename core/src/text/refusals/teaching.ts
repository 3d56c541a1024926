import type { RefusalTable } from './table';

export const teachingRefusals = {
  drops_done_lessons: [
    409,
    'This would delete lessons that were worked on: {{lessons}}',
    'Isto apagaria lições já trabalhadas: {{lessons}}',
  ],
  copy_to_archived: [
    409,
    '{{name}} is archived. Restore it, or leave it out.',
    'A classe {{name}} está arquivada. Restaure-a ou desmarque-a.',
  ],
  copies_changed: [
    409,
    'A copy was changed or deleted meanwhile, so none was published. Check the classes and try again.',
    'Uma das cópias foi alterada ou excluída, por isso nenhuma foi publicada. Confira as classes e tente de novo.',
  ],
  test_empty: [409, 'Add a question before publishing', 'Adicione uma pergunta antes de publicar'],
  test_draft: [409, 'This test is not published yet', 'Esta prova ainda não foi publicada'],
  test_frozen: [
    409,
    'A student has submitted this test, so questions and options cannot be added, removed or reordered',
    'Um aluno já enviou esta prova, por isso não é possível adicionar, remover ou reordenar perguntas e alternativas',
  ],
  test_not_open: [409, 'This test is not open yet', 'Esta prova ainda não abriu'],
  test_closed: [409, 'This test is closed', 'Esta prova está encerrada'],
  test_changed: [
    409,
    'The questions were changed. Go through them again before you submit.',
    'As perguntas foram alteradas. Revise antes de enviar.',
  ],
  already_submitted: [409, 'You have already submitted this test', 'Você já enviou esta prova'],
  answers_erased: [
    409,
    "These answers were erased at the student's request",
    'Estas respostas foram apagadas a pedido do aluno',
  ],
  already_sent: [409, 'This announcement was already sent', 'Este aviso já foi enviado'],
} as const satisfies RefusalTable;
