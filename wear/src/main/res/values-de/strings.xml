<resources>
  <string name="page_work">Arbeit</string>
  <string name="page_personal">Privat</string>
  <string name="page_both">Beides</string>
  <string name="page_share">Teilen</string>
  <string name="profile_code_description">QR-Code: %1$s</string>
  <string name="share_code_description">QR-Code zum Herunterladen von Sidecard</string>
  <string name="enlarge_hint">Zum Vergrößern tippen</string>
  <string name="enlarge_action">Im Vollbild anzeigen</string>
  <string name="close_action">Schließen</string>
  <string name="setup_title">Auf dem Smartphone einrichten</string>
  <string name="erase_action">Codes löschen</string>
  <string name="erase_title">Codes löschen?</string>
  <string name="erase_message">Auf deinem Smartphone bleiben sie erhalten.</string>
  <string name="erase_error">Die Codes konnten nicht gelöscht werden. Versuche es noch einmal.</string>
  <string name="erase_confirm">Löschen</string>
  <string name="erase_cancel">Abbrechen</string>
</resources>
