{% extends "dev/base.html" %}
{% block title %}Test checkout{% endblock %}
{% block navigation %}{% endblock %}
{% block content %}
<h1>Test checkout</h1>
<section>
  {% if charge.status == "action_required" %}
  <h2>Pay {{ amount }} to Duly</h2>
  <p>This page stands in for a card processor. No money moves.</p>
  <form method="post">
    <button name="decision" value="approve">Approve</button>
    <button name="decision" value="decline" style="background: #fde4e4; color: #b3202c">Decline</button>
  </form>
  {% else %}
  <h2>Payment {{ charge.status }}</h2>
  <a id="return-link" href="{{ charge.return_url }}">Return to Duly</a>
  <script>
    // The browser preview opens this page in a window of its own; a phone follows the app's scheme.
    if (window.opener) window.close();
    else location.replace(document.getElementById('return-link').href);
  </script>
  {% endif %}
</section>
{% endblock %}
