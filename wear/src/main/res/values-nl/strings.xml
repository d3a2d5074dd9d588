<resources>
  <string name="page_work">Werk</string>
  <string name="page_personal">Privé</string>
  <string name="page_both">Beide</string>
  <string name="page_share">Delen</string>
  <string name="profile_code_description">QR-code: %1$s</string>
  <string name="share_code_description">QR-code om Sidecard te downloaden</string>
  <string name="enlarge_hint">Tik om te vergroten</string>
  <string name="enlarge_action">Op volledig scherm tonen</string>
  <string name="close_action">Sluiten</string>
  <string name="setup_title">Stel in op je telefoon</string>
  <string name="erase_action">Codes wissen</string>
  <string name="erase_title">Codes wissen?</string>
  <string name="erase_message">De codes op je telefoon blijven bewaard.</string>
  <string name="erase_error">Kan de codes niet wissen. Probeer het opnieuw.</string>
  <string name="erase_confirm">Wissen</string>
  <string name="erase_cancel">Annuleren</string>
</resources>
