import { defineStrings } from '../defineStrings';

export const pane = defineStrings({
  en: {
    label: 'Pages of {{title}}',
    pageLabel: 'Page {{pageNumber}} of {{pageCount}}',
    saveFailed: 'Your latest changes aren’t saved yet. Keep Galpi open while it tries again.',
    storageFull: 'Storage is full, so your latest changes aren’t saved yet. Free some space without closing Galpi.',
    pageFailed: 'This page couldn’t be displayed',
    locked: 'This PDF is locked',
    enterPassword: 'Enter password',
  },
  ko: {
    label: '{{title}} 페이지',
    pageLabel: '{{pageCount}}쪽 중 {{pageNumber}}쪽',
    saveFailed: '방금 바꾼 내용을 아직 저장하지 못했어요. 다시 저장하는 동안 앱을 끄지 마세요.',
    storageFull: '저장 공간이 부족해 방금 바꾼 내용을 저장하지 못했어요. 앱을 끄지 말고 공간을 비워 주세요.',
    pageFailed: '이 페이지를 표시하지 못했어요',
    locked: '비밀번호가 걸린 PDF예요',
    enterPassword: '비밀번호 입력',
  },
});
