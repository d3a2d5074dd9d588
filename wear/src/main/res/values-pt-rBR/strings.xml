<resources>
  <string name="page_work">Trabalho</string>
  <string name="page_personal">Pessoal</string>
  <string name="page_both">Ambos</string>
  <string name="page_share">Compartilhar</string>
  <string name="profile_code_description">QR code: %1$s</string>
  <string name="share_code_description">QR code para baixar o Sidecard</string>
  <string name="enlarge_hint">Toque para ampliar</string>
  <string name="enlarge_action">Mostrar em tela cheia</string>
  <string name="close_action">Fechar</string>
  <string name="setup_title">Configure no smartphone</string>
  <string name="erase_action">Apagar códigos</string>
  <string name="erase_title">Apagar os códigos?</string>
  <string name="erase_message">Os códigos continuam no smartphone.</string>
  <string name="erase_error">Não foi possível apagar os códigos. Tente de novo.</string>
  <string name="erase_confirm">Apagar</string>
  <string name="erase_cancel">Cancelar</string>
</resources>
