import { defineStrings } from '../defineStrings';

export const links = defineStrings({
  en: {
    missingTarget: 'Linked page no longer exists',
    backToPage: 'Back to {{title}}, p. {{pageNumber}}',
    backToPrevious: 'Back to the previous page',
    hint: 'Drag over the area that you want to link.',
    chooseDocument: 'Link to',
    choosePage: 'Tap a page, or enter its number',
    otherDocument: 'Choose another document',
    saved: 'Linked to {{title}}, p. {{pageNumber}}. Tap it with the Read tool to open it.',
    target: '{{title}}, p. {{pageNumber}}',
    open: 'Open link',
    changeTarget: 'Change linked page',
    editArea: 'Move or resize',
    delete: 'Delete link',
  },
  ko: {
    missingTarget: '연결된 페이지가 더 이상 없어요',
    backToPage: '{{title}} {{pageNumber}}쪽으로 돌아가기',
    backToPrevious: '이전 페이지로 돌아가기',
    hint: '링크를 걸 영역을 드래그해 주세요.',
    chooseDocument: '연결할 문서',
    choosePage: '페이지를 누르거나 쪽 번호 입력',
    otherDocument: '다른 문서 선택',
    saved: '{{title}} {{pageNumber}}쪽에 연결했어요. 읽기 도구로 누르면 열려요.',
    target: '{{title}} {{pageNumber}}쪽',
    open: '링크 열기',
    changeTarget: '연결할 페이지 바꾸기',
    editArea: '위치·크기 바꾸기',
    delete: '링크 삭제',
  },
});
