export const aiMessages = {
  kinds: { summary: 'Summary', action_items: 'Action items', key_points: 'Key points' },
  pending: {
    summary: 'Summarizing…',
    action_items: 'Looking for action items…',
    key_points: 'Finding the key points…',
    question: 'Looking through the recording…',
  },
  noPoints: {
    summary: 'There isn’t enough in this recording to summarize.',
    action_items: 'No action items',
    key_points: 'No key points',
    question: 'The recording doesn’t say.',
  },
  ready: 'The answer is ready.',
  earlierTranscript: 'Based on an earlier transcript',
  copyAnswer: 'Copy: {{name}}',
  deleteAnswer: 'Delete: {{name}}',
  deletion: {
    title: 'Delete this answer?',
    message: '“{{name}}” will be removed from this note. The recording and transcript stay.',
  },
  question: {
    label: 'Ask about this note',
    send: 'Send question',
    count: '{{current, number}} / {{max, number}}',
    tooLong: 'Shorten your question to {{max, number}} characters.',
  },
  empty: {
    title: 'Ask this recording',
    message: 'Pick a topic above or ask a question. Every answer links to the moment it was said.',
  },
  unavailable: {
    read_only: {
      title: 'No answers yet',
      message: 'Only the owner of this note can ask the AI. Their answers appear here.',
    },
    transcript_pending: {
      title: 'Transcript first',
      message: 'Summaries and answers are available once the transcript is done.',
    },
    transcript_empty: {
      title: 'Nothing to ask about',
      message: 'No speech was found in this recording.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Asking the AI needs a connection.',
    },
  },
};
