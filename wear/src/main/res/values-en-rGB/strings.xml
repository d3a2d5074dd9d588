<resources>
  <string name="page_work">Work</string>
  <string name="page_personal">Personal</string>
  <string name="page_both">Both</string>
  <string name="page_share">Share</string>
  <string name="profile_code_description">QR code: %1$s</string>
  <string name="share_code_description">QR code to get Sidecard</string>
  <string name="enlarge_hint">Tap to enlarge</string>
  <string name="enlarge_action">Show full screen</string>
  <string name="close_action">Close</string>
  <string name="setup_title">Set up on your phone</string>
  <string name="erase_action">Erase codes</string>
  <string name="erase_title">Erase codes?</string>
  <string name="erase_message">Your phone keeps its codes.</string>
  <string name="erase_error">Couldn’t erase the codes. Try again.</string>
  <string name="erase_confirm">Erase</string>
  <string name="erase_cancel">Cancel</string>
</resources>
