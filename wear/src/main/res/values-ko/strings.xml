<resources>
  <string name="page_work">업무</string>
  <string name="page_personal">개인</string>
  <string name="page_both">둘 다</string>
  <string name="page_share">공유</string>
  <string name="profile_code_description">QR 코드: %1$s</string>
  <string name="share_code_description">Sidecard 다운로드 QR 코드</string>
  <string name="enlarge_hint">탭하여 확대</string>
  <string name="enlarge_action">전체 화면으로 보기</string>
  <string name="close_action">닫기</string>
  <string name="setup_title">휴대전화에서 설정하세요</string>
  <string name="erase_action">코드 삭제</string>
  <string name="erase_title">코드를 삭제할까요?</string>
  <string name="erase_message">휴대전화의 코드는 유지됩니다.</string>
  <string name="erase_error">코드를 삭제하지 못했습니다. 다시 시도하세요.</string>
  <string name="erase_confirm">삭제</string>
  <string name="erase_cancel">취소</string>
</resources>
